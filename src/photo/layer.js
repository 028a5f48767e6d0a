export const PHOTO_LIMITS = {
    outlineWidth: { min: 0, max: 30 },
    featherRadius: { min: 0, max: 40 },
    lassoPoints: 200,
    sourceSide: 4096,
};

/** An offset in sticker pixels from the automatic place, then a scale and degrees clockwise. */
export const UNMOVED = Object.freeze({ x: 0, y: 0, scale: 1, rotation: 0 });

/** The untouched layer for a stored photo of `width` by `height` pixels. */
export function newPhotoLayer({ sourceUri, width, height }) {
    return {
        sourceUri,
        processedUri: null,
        maskUri: null,
        maskRegion: null,
        crop: { x: 0, y: 0, w: width, h: height, rotation: 0 },
        cropRatio: null,
        shapeId: null,
        lassoPath: null,
        backgroundRemoved: false,
        faceIndex: null,
        facePadding: 0.2,
        faceLevelled: false,
        outlineWidth: 0,
        outlineColor: '#FFFFFF',
        featherRadius: 0,
        filterId: null,
        filterIntensity: 1,
        transform: UNMOVED,
    };
}
