export async function copyLabelReader() {}
