import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { CropZoom } from 'react-native-zoom-toolkit';
import {
    centreOf,
    cropAround,
    intoCrop,
    keptInside,
    partOfCrop,
    wholeCrop,
} from '../../../photo/geometry';
import { SMALLEST_CROP } from '../../../photo/manualCrop';

// A browser measures a pinch's focus from the page's corner, which sends CropZoom astray.
const PINCH_KEEPS_CENTRE = Platform.OS === 'web';

/**
 * Pinch and drag, through a CropZoom with nothing in it: the stage draws the photo from the crop.
 * CropZoom knows only quarter turns, so it is told of the box round the turned photo. It cannot
 * change its frame or that box in place, so give this a new key when either changes.
 */
export default function PanAndZoom({ photo, viewport: { crop, frame }, onCrop }) {
    const zoom = useRef(null);
    const gesture = useRef(null);
    const latest = useRef(null);

    const whole = wholeCrop(photo.size, crop.rotation);
    const unzoomed = Math.max(frame.w / whole.w, frame.h / whole.h);

    function report({ scale, translateX, translateY }) {
        if (!gesture.current) return;
        const shown = unzoomed * scale;
        const [w, h] = [frame.w / shown, frame.h / shown];
        const x = (whole.w - w) / 2 - translateX / shown;
        const y = (whole.h - h) / 2 - translateY / shown;
        const centre = gesture.current.centre ?? centreOf(partOfCrop(whole, { x, y, w, h }));
        const next = keptInside(cropAround(centre, w, h, crop.rotation), photo.size);
        gesture.current.crops.add(next);
        onCrop(next, gesture.current);
    }

    function follow() {
        gesture.current = null;
        const shown = frame.w / crop.w;
        const [x, y] = intoCrop(whole, centreOf(crop));
        const translation = {
            translateX: (whole.w / 2 - x) * shown,
            translateY: (whole.h / 2 - y) * shown,
        };
        const unturned = { rotate: 0, rotateX: 0, rotateY: 0 };
        zoom.current?.setTransformState(
            { ...translation, ...unturned, scale: shown / unzoomed },
            false,
        );
    }

    // CropZoom calls back with the functions that it held when the gesture or its ending began.
    useEffect(() => {
        latest.current = { report, follow };
    });
    // A gesture's own crops come back late, when it has already moved on.
    useEffect(() => {
        if (!gesture.current?.crops.has(crop)) latest.current.follow();
    }, [crop]);

    const relay = useCallback((state) => latest.current?.report(state), []);
    const onUpdate = useCallback(
        (state) => {
            'worklet';
            scheduleOnRN(relay, state);
        },
        [relay],
    );
    const start = (centre) => (gesture.current = { crops: new WeakSet(), held: true, centre });
    const release = () => gesture.current && (gesture.current.held = false);
    // CropZoom comes to rest a moment after the release, when the next gesture may have begun.
    const rest = () => gesture.current?.held || latest.current.follow();

    return (
        <CropZoom
            ref={zoom}
            cropSize={{ width: frame.w, height: frame.h }}
            resolution={{ width: whole.w, height: whole.h }}
            maxScale={Math.max(1, Math.min(frame.w, frame.h) / SMALLEST_CROP / unzoomed)}
            panMode="clamp"
            scaleMode="clamp"
            onPanStart={() => start(null)}
            onPinchStart={() => start(PINCH_KEEPS_CENTRE ? centreOf(crop) : null)}
            onUpdate={onUpdate}
            onPanEnd={release}
            onPinchEnd={PINCH_KEEPS_CENTRE ? () => latest.current.follow() : release}
            onGestureEnd={rest}
        />
    );
}
