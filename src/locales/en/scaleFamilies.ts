export const scaleFamilies = {}
