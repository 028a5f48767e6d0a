// One pack's entry in the index that the Android provider serves with no JavaScript running.
// A line is a kind, then tab-separated column=value fields whose values are percent-encoded.
// The columns are WhatsApp's own; ServedPacks.kt reads them back.

const lineOf = (kind, row) =>
    [
        kind,
        ...Object.entries(row)
            .filter(([, value]) => value !== null)
            .map(([column, value]) => `${column}=${encodeURIComponent(value)}`),
    ].join('\t');

// Duplicates share a file, but a sticker's name is its only key: repeats are served as "7-name".
const REPEAT_MARK = /^\d+-/;
const servedName = (stickers, index) => {
    const { file } = stickers[index];
    const isFirst = stickers.findIndex((sticker) => sticker.file === file) === index;
    return isFirst ? file : `${index + 1}-${file}`;
};

function rowOf(fields) {
    const row = {};
    for (const field of fields) {
        const [column, value] = field.split('=');
        row[column] = decodeURIComponent(value);
    }
    return row;
}

/** `retired` names files of earlier versions, which WhatsApp may be halfway through reading. */
export function writeEntry({ snapshot, retired }) {
    return [
        lineOf('pack', {
            sticker_pack_identifier: snapshot.identifier,
            sticker_pack_name: snapshot.name,
            sticker_pack_publisher: snapshot.publisher,
            sticker_pack_icon: snapshot.trayFile,
            android_play_store_link: '',
            ios_app_download_link: '',
            sticker_pack_publisher_email: '',
            sticker_pack_publisher_website: '',
            sticker_pack_privacy_policy_website: '',
            sticker_pack_license_agreement_website: '',
            image_data_version: snapshot.version,
            whatsapp_will_not_cache_stickers: 0,
            animated_sticker_pack: Number(snapshot.animated),
        }),
        ...snapshot.stickers.map((sticker, index) =>
            lineOf('sticker', {
                sticker_file_name: servedName(snapshot.stickers, index),
                sticker_emoji: sticker.emojis.join(','),
                sticker_accessibility_text: sticker.accessibilityText,
            }),
        ),
        ...retired.map((file) => lineOf('retired', { sticker_file_name: file })),
    ].join('\n');
}

export function readEntry(text) {
    const rows = { pack: [], sticker: [], retired: [] };
    for (const line of text.split('\n')) {
        const [kind, ...fields] = line.split('\t');
        rows[kind].push(rowOf(fields));
    }
    const [pack] = rows.pack;
    return {
        snapshot: {
            identifier: pack.sticker_pack_identifier,
            name: pack.sticker_pack_name,
            publisher: pack.sticker_pack_publisher,
            version: Number(pack.image_data_version),
            animated: pack.animated_sticker_pack === '1',
            trayFile: pack.sticker_pack_icon,
            stickers: rows.sticker.map((row) => ({
                file: row.sticker_file_name.replace(REPEAT_MARK, ''),
                emojis: row.sticker_emoji.split(','),
                accessibilityText: row.sticker_accessibility_text ?? null,
            })),
        },
        retired: rows.retired.map((row) => row.sticker_file_name),
    };
}
