import isEqual from 'lodash/isEqual';
import once from 'lodash/once';
import { UNMOVED } from '../../photo/layer';
import { recentCache } from '../../utilities/recentCache';
import { effectOf } from '../effects/catalogue';
import { clockOf } from '../effects/timing';
import { photoLayer, placed } from './layers';
import { bindMotion } from './motion';
import { recordFrame } from './paint';
import { keyOfPlan, planFrame } from './plan';
import { makeRoom } from './room';

const transformOf = (design, { kind }) =>
    kind === 'text' ? design.textTransform : design.photo.transform;

function motionOf({ animation, fontColor }, layers) {
    if (!animation || layers.length === 0) return null;
    return bindMotion(effectOf(animation.effectId), animation, layers, fontColor);
}

/** Each layer's transform: the user's where they have placed it, or one that leaves room. */
function placements(design, layers) {
    const unmoved = layers.map((layer) => placed(layer, UNMOVED));
    const motion = motionOf(design, unmoved);
    const automatic = motion && makeRoom(motion, unmoved);
    return layers.map((layer, at) => {
        const own = transformOf(design, layer);
        const pinned = !isEqual(own, UNMOVED);
        return { pinned, transform: pinned || !automatic ? own : automatic[at] };
    });
}

const describe = (layer) =>
    layer
        ? {
              cx: layer.matrix[2],
              cy: layer.matrix[5],
              w: (layer.w + 2 * layer.pad) * layer.transform.scale,
              h: (layer.h + 2 * layer.pad) * layer.transform.scale,
              rotation: layer.transform.rotation,
              transform: layer.transform,
          }
        : null;

function flatColorsOf({ photo, backgroundColor, outlineWidth, outlineColor, fontColor }) {
    if (photo) return null;
    return {
        colors: [backgroundColor, outlineWidth > 0 && outlineColor, fontColor].filter(Boolean),
    };
}

function sceneOf(tools, design, { arranged, finished, places, photo }) {
    const layers = finished.map((layer, at) => ({
        ...placed(layer, places[at].transform),
        pinned: places[at].pinned,
    }));
    const motion = motionOf(design, layers);
    const clock = clockOf(design.animation);
    // Saving asks for a frame's key and then for its picture.
    const plans = recentCache(motion?.effect.each ? 64 : 1);
    function planAt(timeMs) {
        const phase = clock.phaseAt(timeMs);
        return plans(phase, () => planFrame(layers, motion, phase));
    }

    function record(timeMs, live) {
        if (!live) return recordFrame(tools, design, layers, planAt(timeMs));
        const held = layers.map((layer) => {
            const transform = live[`${layer.kind}Transform`];
            return transform ? { ...placed(layer, transform), pinned: true } : layer;
        });
        const plan = planFrame(held, motionOf(design, held), clock.phaseAt(timeMs));
        return recordFrame(tools, design, held, plan);
    }

    function withAnimation(animation) {
        const sibling = { ...design, animation };
        const parts = { arranged, finished, places: placements(sibling, arranged) };
        return sceneOf(tools, sibling, { ...parts, photo: photo?.hold() });
    }

    return {
        durationMs: clock.durationMs,
        loop: clock.loop,
        cycles: clock.identicalCycles,
        animated: Boolean(design.animation),
        opaque: Boolean(design.backgroundColor),
        flatColors: flatColorsOf(design),
        layers: {
            text: describe(layers.find(({ kind }) => kind === 'text')),
            photo: describe(layers.find(({ kind }) => kind === 'photo')),
        },
        record,
        poseKey: (timeMs) => keyOfPlan(planAt(timeMs)),
        withAnimation,
        dispose: once(() => photo?.release()),
    };
}

/**
 * The scene of `arranged` layers. Outlines and the photo are made for the scale at which each
 * layer ends up, so that their widths hold in sticker pixels.
 */
export function createScene(tools, design, arranged, imageAt) {
    const places = placements(design, arranged);
    let photo = null;
    const finished = arranged.map((layer, at) => {
        const { scale } = places[at].transform;
        if (layer.kind === 'text') return { ...layer, pad: layer.pad / scale };
        photo = imageAt(Math.max(1, Math.round(Math.max(layer.w, layer.h) * scale)));
        const { image, outline } = photo;
        const size = { w: image.width() / scale, h: image.height() / scale };
        return { ...photoLayer({ ...layer, ...size }), image, outline };
    });
    return sceneOf(tools, design, { arranged, finished, places, photo });
}
