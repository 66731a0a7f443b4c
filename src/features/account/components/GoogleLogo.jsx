import Svg, {Path, Rect} from 'react-native-svg';

const CENTER = 12;
const RADIUS = 9.6;
const STROKE_WIDTH = 4.8;
const BLUE = '#4285F4';

// Angles run clockwise from three o'clock.
const ARCS = [
  {color: BLUE, startDegrees: -10, endDegrees: 50},
  {color: '#34A853', startDegrees: 49, endDegrees: 154},
  {color: '#FBBC05', startDegrees: 153, endDegrees: 208},
  {color: '#EA4335', startDegrees: 207, endDegrees: 313},
];

function formatPoint(angleDegrees) {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  const x = CENTER + RADIUS * Math.cos(angleRadians);
  const y = CENTER + RADIUS * Math.sin(angleRadians);
  return `${x} ${y}`;
}

/** Google's sign-in branding requires the four-colour G. */
export function GoogleLogo() {
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24">
      {ARCS.map(({color, startDegrees, endDegrees}) => (
        <Path
          key={color}
          d={`M ${formatPoint(startDegrees)} A ${RADIUS} ${RADIUS} 0 0 1 ${formatPoint(endDegrees)}`}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
        />
      ))}
      <Rect x={CENTER} y={9.9} width={11.7} height={4.6} fill={BLUE} />
    </Svg>
  );
}
