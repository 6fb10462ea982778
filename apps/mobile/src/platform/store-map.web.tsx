export const GoogleStoreMap = null;
