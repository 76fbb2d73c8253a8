import { ChatScreen } from './ChatScreen';

const forStaff = (name) => ({
  access: 'concierge',
  title: 'concierge:titles.desk',
  load: async () => ({ default: (await import('./screens'))[name] }),
});

export default [
  { name: 'Chat', path: 'concierge', title: 'concierge:titles.chat', screen: ChatScreen, access: 'user' },
  { name: 'Desk', path: 'desk', ...forStaff('DeskScreen') },
  { name: 'DeskThread', path: 'desk/threads/:id', ...forStaff('DeskThreadScreen') },
];
