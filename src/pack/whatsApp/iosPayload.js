import { filesOfSnapshot } from './snapshot';

// No user text can match: JSON escapes its quotes.
const WHERE_AN_IMAGE_GOES = /(?<="(?:tray_image|image_data)":")/;

/**
 * The pasteboard's JSON, cut wherever an image belongs. A full pack is 20 MB, so the phone joins
 * the pieces itself: texts[0], files[0] in base64, texts[1], and so on.
 */
export function iosPayload(snapshot) {
    const json = JSON.stringify({
        identifier: snapshot.identifier,
        name: snapshot.name,
        publisher: snapshot.publisher,
        tray_image: '',
        // WhatsApp's sample leaves out, never nulls, a key that does not apply.
        animated_sticker_pack: snapshot.animated || undefined,
        stickers: snapshot.stickers.map((sticker) => ({
            image_data: '',
            emojis: sticker.emojis.map((emoji) => emoji.replace(/\uFE0F/g, '')),
            accessibility_text: sticker.accessibilityText ?? undefined,
        })),
    });
    return { texts: json.split(WHERE_AN_IMAGE_GOES), files: filesOfSnapshot(snapshot) };
}
