import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { newPhotoLayer, UNMOVED } from '../../src/photo/layer';
import { EFFECTS, newAnimation } from '../../src/sticker/effects/catalogue';
import { designOf, designProblem, newDesign } from '../../src/sticker/record';

const isFileName = (name) => typeof name === 'string' && /^(?!\.\.?$)[^/\\\0]+$/.test(name);

export async function readRecords(file) {
    const records = JSON.parse(await readFile(file, 'utf8'));
    if (!Array.isArray(records)) throw new Error(`${file} must hold an array of sticker records.`);
    const names = records.map((record) => record?.name);
    const unfit = names.findIndex((name, at) => !isFileName(name) || names.indexOf(name) !== at);
    if (unfit >= 0)
        throw new Error(`Record ${unfit + 1} needs a "name" of its own, with no slash.`);
    return records;
}

function completeAnimation(given) {
    if (!EFFECTS.some(({ id }) => id === given.effectId)) {
        throw new Error(`There is no effect "${given.effectId}". --catalogue lists them.`);
    }
    const defaults = newAnimation(given.effectId);
    return { ...defaults, ...given, params: { ...defaults.params, ...given.params } };
}

async function completePhoto(Skia, given, folder) {
    const sourceUri = path.resolve(folder, given.sourceUri);
    const data = Skia.Data.fromBytes(await readFile(sourceUri));
    const image = Skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new Error(`${given.sourceUri} is not a JPEG, PNG or WebP picture.`);
    const defaults = newPhotoLayer({ sourceUri, width: image.width(), height: image.height() });
    image.dispose();
    return {
        ...defaults,
        ...given,
        sourceUri,
        processedUri: null,
        maskUri: given.maskUri ? path.resolve(folder, given.maskUri) : null,
        crop: { ...defaults.crop, ...given.crop },
        transform: { ...UNMOVED, ...given.transform },
    };
}

/** Gives a record the editor's defaults. Its photo's paths are relative to `folder`. */
export async function designFrom(Skia, record, folder = '.') {
    const design = designOf(
        newDesign({
            ...record,
            textTransform: { ...UNMOVED, ...record.textTransform },
            animation: record.animation ? completeAnimation(record.animation) : null,
            photo: record.photo ? await completePhoto(Skia, record.photo, folder) : null,
        }),
    );
    const problem = designProblem(design);
    if (problem) throw new Error(problem);
    return design;
}
