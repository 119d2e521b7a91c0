// A phone's screen reader goes by where rows are drawn, so only a browser needs more than this.
export { FlashList } from '@shopify/flash-list';
