export default [{ name: 'learn from new ratings', every: 1000, run: ({ crowd }) => crowd.refresh() }];
