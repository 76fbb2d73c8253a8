export default [{ name: 'follow catalog edits', every: 1000, run: ({ catalog }) => catalog.refresh() }];
