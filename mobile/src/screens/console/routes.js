const forEditors = (name, title) => ({
  name,
  access: 'editor',
  title: `console:titles.${title}`,
  load: async () => ({ default: (await import('./screens'))[`${name}Screen`] }),
});

export default [
  { path: 'console', ...forEditors('Console', 'console') },
  { path: 'console/providers/:id', ...forEditors('EditProvider', 'providers') },
  { path: 'console/wines/:id', ...forEditors('EditWine', 'wines') },
  { path: 'console/offerings/:id', ...forEditors('EditOffering', 'offerings') },
];
