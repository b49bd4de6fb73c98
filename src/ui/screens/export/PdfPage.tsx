import { memo, type JSX } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { PAPER_COLORS, type Size } from '../../../formats/pdf/base/paper';
import { HAIRLINE_WIDTH, type Paint, type Shape } from '../../../formats/pdf/base/shapes';

/** The font in which each platform prints the PDF. */
const FONT_FAMILY = Platform.select({ ios: 'Helvetica', default: 'sans-serif' });

interface PdfPageProps {
  readonly shapes: readonly Shape[];
  /** The part of the paper to show, from its top left corner, in points. */
  readonly visibleSize: Size;
}

function getPaintProps({ fill = 'none', stroke = 'none', strokeWidth = HAIRLINE_WIDTH }: Paint): Paint {
  return { fill, stroke, strokeWidth };
}

function renderShape(shape: Shape, key: number): JSX.Element {
  switch (shape.kind) {
    case 'text':
      return (
        <Text
          key={key}
          x={shape.x}
          y={shape.y}
          textAnchor={shape.anchor}
          fontFamily={FONT_FAMILY}
          fontSize={shape.style.fontSize}
          fontWeight={shape.style.isBold ? 'bold' : 'normal'}
          fill={shape.style.color ?? PAPER_COLORS.ink}
        >
          {shape.text}
        </Text>
      );
    case 'rect': {
      const { x, y, width, height, radius } = shape;
      return (
        <Rect key={key} x={x} y={y} width={width} height={height} rx={radius} {...getPaintProps(shape)} />
      );
    }
    case 'line': {
      const { start, end } = shape;
      return <Line key={key} x1={start.x} y1={start.y} x2={end.x} y2={end.y} {...getPaintProps(shape)} />;
    }
    case 'group':
      return (
        <G key={key} transform={`translate(${shape.x} ${shape.y})`}>
          {shape.shapes.map(renderShape)}
        </G>
      );
  }
}

/** Draws one page of a PDF so that it fills its parent. */
export const PdfPage = memo(function PdfPage({
  shapes,
  visibleSize: { width, height },
}: PdfPageProps): JSX.Element {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} aria-hidden>
      <Rect width={width} height={height} fill={PAPER_COLORS.paper} />
      {shapes.map(renderShape)}
    </Svg>
  );
});
