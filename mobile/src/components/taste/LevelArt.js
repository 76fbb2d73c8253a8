// Each quiz question's everyday picture, which changes with the answer.
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { MIDDLE_LEVEL } from '#core/taste/palate.js';
import { useColors } from '../../theme';

const CHINA = '#FFFDF8';
const EDGE = '#8A7658';
const TEAS = ['#EAF3F4', '#EFCB8B', '#D98F3A', '#A34E17', '#54200C'];
const MILKS = ['#CFE6EF', '#E4EEF2', '#FFFFFF', '#FCF0CF', '#F7DF9C'];
const WOODS = ['#C9D0D6', '#EBCFA0', '#D4A25F', '#A96F32', '#6E401B'];
const FRUITS = [
  { rind: '#F1D67A', flesh: '#FBF1CB', segments: 3 },
  { rind: '#EE8B68', flesh: '#FBC786', stone: true },
  { rind: '#EE8A1C', flesh: '#FBB248', segments: 10 },
  { rind: '#7FB23B', flesh: '#F0F5CF', pips: 5 },
  { rind: '#EDC91F', flesh: '#FAE96F', segments: 8 },
];
const SWEETS = [
  { drink: '#7B1E3A', cubes: 0 },
  { drink: '#F1DF9A', cubes: 0 },
  { drink: '#F0A04B', cubes: 1 },
  { drink: '#E8728A', cubes: 2 },
  { drink: '#A8551C', cubes: 4 },
];
const CUBES = [
  [127, 85],
  [143, 85],
  [135, 70],
  [135, 55],
];

const turns = (count) =>
  Array.from({ length: count }, (_, index) => `rotate(${(index * 360) / count} 80 62)`);

function Cup({ drink }) {
  return (
    <>
      <Ellipse cx={74} cy={100} rx={47} ry={8} fill={CHINA} />
      <Path d="M108 56c20-4 20 26-6 26" fill="none" strokeWidth={5} />
      <Path d="M38 48c0 32 14 52 36 52s36-20 36-52Z" fill={CHINA} />
      <Ellipse cx={74} cy={48} rx={36} ry={11} fill={CHINA} />
      <Ellipse cx={74} cy={49} rx={31} ry={8} fill={drink} stroke="none" />
      <Path d="M66 29c-6-7 6-9 0-17M82 29c-6-7 6-9 0-17" fill="none" opacity={0.5} />
    </>
  );
}

function Wineglass({ level }) {
  const { drink, cubes } = SWEETS[level - 1];
  return (
    <>
      <Path d="M49 42c-2 22 10 34 25 34s27-12 25-34Z" fill={drink} stroke="none" />
      <Path d="M55 14c-14 38-2 62 19 62s33-24 19-62ZM74 76v28M56 105h36" fill="none" />
      {CUBES.slice(0, cubes).map(([x, y]) => (
        <Rect key={`${x} ${y}`} x={x - 24} y={y + 5} width={14} height={14} rx={3} fill={CHINA} />
      ))}
    </>
  );
}

const Tea = ({ level }) => (
  <>
    <Cup drink={TEAS[level - 1]} />
    {level > 1 && (
      <>
        <Path d="M62 51q-5 6-4 20" fill="none" strokeWidth={1.2} />
        <Rect x={51} y={70} width={15} height={15} rx={2} fill={TEAS[level - 1]} />
      </>
    )}
  </>
);

const Milk = ({ level }) => (
  <>
    <Path d="M52 16h56l-7 86q-.5 5-5 5H64q-4.5 0-5-5Z" fill="#FFFFFF" fillOpacity={0.25} stroke="none" />
    <Path
      d={`M54 40q13 ${level * 3 - 17} 26 0t26 0l-5 62q-.5 5-5 5H64q-4.5 0-5-5Z`}
      fill={MILKS[level - 1]}
      stroke="none"
    />
    <Path d="M52 16h56l-7 86q-.5 5-5 5H64q-4.5 0-5-5Z" fill="none" />
    <Path d="M63 54l3 38" strokeWidth={3} opacity={0.2} />
  </>
);

function Fruit({ level }) {
  const { rind, flesh, segments = 0, pips = 0, stone } = FRUITS[level - 1];
  return (
    <>
      <Circle cx={80} cy={62} r={42} fill={rind} />
      <Circle cx={80} cy={62} r={35} fill={flesh} stroke={CHINA} strokeWidth={3} />
      {turns(segments).map((turn) => (
        <Path key={turn} d="M80 62V28" transform={turn} stroke={CHINA} strokeWidth={3} />
      ))}
      {turns(pips).map((turn) => (
        <Ellipse key={turn} cx={80} cy={52} rx={2.5} ry={5} transform={turn} fill="#6E401B" stroke="none" />
      ))}
      {stone && <Ellipse cx={80} cy={62} rx={11} ry={15} fill="#9A4A2C" stroke="none" />}
    </>
  );
}

const Barrel = ({ level }) => (
  <>
    <Path
      d={level > 1 ? 'M54 18h52q16 44 0 88H54q-16-44 0-88Z' : 'M50 26q30-18 60 0v80H50Z'}
      fill={WOODS[level - 1]}
    />
    {level > 1 && (
      <Path d="M67 18q-8 44 0 88M80 18v88M93 18q8 44 0 88" fill="none" stroke="#3B2410" opacity={0.3} />
    )}
    <Path d="M50 36h60M50 88h60" stroke="#5E6670" strokeWidth={5} />
    <Circle cx={80} cy={62} r={5} fill="#3B2410" stroke="none" opacity={0.6} />
  </>
);

const SCENES = { sweetness: Wineglass, body: Milk, acidity: Fruit, tannin: Tea, oak: Barrel };

export function LevelArt({ attribute, level, height }) {
  const Scene = SCENES[attribute];
  return (
    <View aria-hidden style={{ height, aspectRatio: 4 / 3, opacity: level === null ? 0.35 : 1 }}>
      <Svg width="100%" height="100%" viewBox="0 0 160 120">
        <Circle cx={80} cy={60} r={60} fill={useColors().pressed} />
        <G stroke={EDGE} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Scene level={level ?? MIDDLE_LEVEL} />
        </G>
      </Svg>
    </View>
  );
}
