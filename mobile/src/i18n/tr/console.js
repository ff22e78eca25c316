export const centreConsole = {};
