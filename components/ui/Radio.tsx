import { useServices } from '../../src/runtime/hooks';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'onPress'> {
  checked: boolean;
  onChoose: () => void;
}

/** One choice among several, whatever it looks like. */
export function Radio({ checked, onChoose, ...props }: Props) {
  const { device } = useServices();
  return (
    <Tappable
      {...props}
      role="radio"
      aria-checked={checked}
      onPress={() => {
        device.tick();
        onChoose();
      }}
    />
  );
}
