import {G, Line, Rect, Text} from 'react-native-svg';
import {getLeaderEnd} from './layoutLabels';
import {LABEL_STYLE} from './layoutSceneLabels';

// The system's bold digits are wider than those of the labels on screen.
const LABEL_FONT_SIZE = 0.85 * LABEL_STYLE.fontSize;

/** Draws a result of layoutSceneLabels inside an Svg, for a snapshot. */
export function SvgLabels({labels}) {
  return (
    <>
      {labels.map(label => (
        <SvgLeader key={label.key} label={label} />
      ))}
      {labels.map(label => (
        <SvgLabel key={label.key} label={label} />
      ))}
    </>
  );
}

function SvgLeader({label}) {
  const end = getLeaderEnd(label);
  return (
    <Line
      x1={label.x}
      y1={label.y}
      x2={end.x}
      y2={end.y}
      stroke={LABEL_STYLE.inkColor}
    />
  );
}

function SvgLabel({label: {text, color, left, top, width, height}}) {
  return (
    <G transform={`translate(${left} ${top})`}>
      <Rect
        width={width}
        height={height}
        rx={LABEL_STYLE.radius}
        fill={color}
        stroke={LABEL_STYLE.inkColor}
      />
      <Text
        x={width / 2}
        y={height / 2 + LABEL_FONT_SIZE * 0.35}
        textAnchor="middle"
        fontFamily="sans-serif"
        fontSize={LABEL_FONT_SIZE}
        fontWeight="bold"
        fill={LABEL_STYLE.inkColor}>
        {text}
      </Text>
    </G>
  );
}
