// What WhatsApp's sample app documents, kept apart from the code that must agree with it.

export const PACK_COLUMNS = [
    'sticker_pack_identifier',
    'sticker_pack_name',
    'sticker_pack_publisher',
    'sticker_pack_icon',
    'android_play_store_link',
    'ios_app_download_link',
    'sticker_pack_publisher_email',
    'sticker_pack_publisher_website',
    'sticker_pack_privacy_policy_website',
    'sticker_pack_license_agreement_website',
    'image_data_version',
    'whatsapp_will_not_cache_stickers',
    'animated_sticker_pack',
];

export const STICKER_COLUMNS = ['sticker_file_name', 'sticker_emoji', 'sticker_accessibility_text'];

/** The JSON that the iOS module puts on the pasteboard, given the pieces and each file's bytes. */
export const pasteboardJson = (texts, images) =>
    JSON.parse(
        texts.map((text, at) => text + Buffer.from(images[at] ?? []).toString('base64')).join(''),
    );

/** A valid snapshot whose text is awkward for any format, and whose last sticker is a duplicate. */
export const awkwardSnapshot = (changes = {}) => ({
    identifier: 'k3x9cats',
    name: 'Cats & "dogs" = 100% + 猫 😺',
    publisher: 'Zoë \\ "image_data":"',
    version: 7,
    animated: true,
    trayFile: 'tray.png',
    stickers: [
        { file: 'one.webp', emojis: ['❤️', '👨‍👩‍👧'], accessibilityText: 'مرحبا, a+b' },
        { file: 'two.webp', emojis: ['😀'], accessibilityText: null },
        { file: 'one.webp', emojis: ['🇧🇷'], accessibilityText: 'again' },
    ],
    ...changes,
});
