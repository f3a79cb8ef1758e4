/*
 * On Android a screen that is out of sight keeps its layout. Here it would collapse to nothing, and
 * a virtual list whose rows all measure zero mounts every one of them.
 */
#root [style*='display: none'] {
  display: flex !important;
  opacity: 0;
  content-visibility: hidden;
}

/* Android's text takes no caret. Here each tap would set one, and search the page for its place. */
main {
  user-select: none;
}
