export const openCrowd = async () => ({ close: async () => {} });
