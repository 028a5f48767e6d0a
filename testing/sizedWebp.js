/** A 512×512 WebP file of about `size` bytes, of which only the headers are true. */
export function stillOfSize(size) {
    const body = 2 * Math.round(size / 2);
    const file = Buffer.alloc(20 + body);
    file.write('RIFF....WEBPVP8L');
    file.writeUInt32LE(12 + body, 4);
    file.writeUInt32LE(body, 16);
    file.write('2fffc17f00', 20, 'hex');
    return file;
}
