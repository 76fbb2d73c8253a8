export { ConsoleScreen } from './ConsoleScreen';
export { EditOfferingScreen } from './EditOfferingScreen';
export { EditProviderScreen } from './EditProviderScreen';
export { EditWineScreen } from './EditWineScreen';
