export { DeskScreen } from './DeskScreen';
export { DeskThreadScreen } from './DeskThreadScreen';
