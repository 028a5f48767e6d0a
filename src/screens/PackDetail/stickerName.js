export const stickerName = (sticker, index) => `Sticker ${index + 1} ${sticker.text}`.trim();
