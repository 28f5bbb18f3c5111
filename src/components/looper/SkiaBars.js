import { Canvas, Points } from '@shopify/react-native-skia';

const BAR_WIDTH = 2;

/** Draws each of `series`, `{ heights, colour }`, as mirrored bars over the one before. */
export default function SkiaBars({ series, width, height }) {
  const toLines = (heights) =>
    heights.flatMap((share, i) => {
      const x = ((i + 0.5) * width) / heights.length;
      const reach = Math.max(0.1, (share * (height - BAR_WIDTH)) / 2);
      return share === null
        ? []
        : [
            { x, y: height / 2 - reach },
            { x, y: height / 2 + reach },
          ];
    });

  return (
    <Canvas style={{ width, height }}>
      {series.map(({ heights, colour }) => (
        <Points
          key={colour}
          points={toLines(heights)}
          mode="lines"
          style="stroke"
          color={colour}
          strokeWidth={BAR_WIDTH}
          strokeCap="round"
        />
      ))}
    </Canvas>
  );
}
