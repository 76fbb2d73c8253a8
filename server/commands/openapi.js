export default (program) =>
  program
    .command('openapi')
    .description("print the API's OpenAPI document")
    .action(async () => {
      const { openApiDocument } = await import('../openapi.js');
      console.log(JSON.stringify(openApiDocument(), null, 2));
    });
