// Frames and scenes for testing the encoder apart from text layout and effects.

/** An outlined shape with many edges, turned by `phase` (0 to 1) and tinted by `fill`. */
export function paintStar(Skia, canvas, phase, fill = '#FFFFFF') {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    canvas.rotate(7 + phase * 30, 256, 256);
    for (const [color, margin] of [
        ['#342E37', 0],
        [fill, 8],
    ]) {
        paint.setColor(Skia.Color(color));
        for (let ray = 0; ray < 12; ray += 1) {
            canvas.rotate(30, 256, 256);
            const box = Skia.XYWHRect(226 + margin, 30 + margin, 60 - 2 * margin, 200 - 2 * margin);
            canvas.drawOval(box, paint);
        }
    }
    paint.dispose();
}

/** A soft-edged disc of smooth colour. */
export function paintGlow(Skia, canvas) {
    const colors = ['#E41366', '#2050E0', '#2050E000'].map((color) => Skia.Color(color));
    const shader = Skia.Shader.MakeRadialGradient({ x: 256, y: 256 }, 240, colors, [0, 0.8, 1], 0);
    const paint = Skia.Paint();
    paint.setShader(shader);
    canvas.drawPaint(paint);
    paint.dispose();
    shader.dispose();
}

/** Rows that each fade from black to another hue: far more colours than a palette holds. */
export function paintShades(Skia, canvas) {
    const paint = Skia.Paint();
    for (let cell = 0; cell < 64 * 64; cell += 1) {
        const [x, y] = [cell % 64, Math.floor(cell / 64)];
        const rgb = [63 - y, y, (y * 5) % 64].map((part) => (part * x) / 63 ** 2);
        paint.setColor(Float32Array.of(...rgb, 1));
        canvas.drawRect(Skia.XYWHRect(8 * x, 8 * y, 8, 8), paint);
    }
    paint.dispose();
}

export function recordPainting(Skia, paint, ...details) {
    const recorder = Skia.PictureRecorder();
    paint(Skia, recorder.beginRecording(Skia.XYWHRect(0, 0, 512, 512)), ...details);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}

export const STAR_COLORS = { colors: ['#342E37', '#FFFFFF'] };
