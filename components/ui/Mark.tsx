import Svg, { Circle, Rect } from 'react-native-svg';

/** The sun over three signal bars. */
export function Mark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill={color}>
      <Circle cx={6.5} cy={6} r={4} />
      <Rect x={2} y={15} width={5} height={7} rx={2.5} />
      <Rect x={9.5} y={11.5} width={5} height={10.5} rx={2.5} />
      <Rect x={17} y={5} width={5} height={17} rx={2.5} />
    </Svg>
  );
}
