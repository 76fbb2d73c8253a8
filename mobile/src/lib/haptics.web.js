const still = () => {};

export const haptics = { tap: still, press: still, select: still, success: still };
