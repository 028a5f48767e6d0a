import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { cornersOf, polygonPath } from '../../../photo/geometry';
import common from '../../../styles/common';
import palette from '../../../styles/palette';

/** Dims all but the finished `lasso`, or else the `frame`. Both are in stage pixels. */
export default function CropOverlay({ size, frame, lasso, drawing }) {
    const boxPath = (box) => polygonPath(cornersOf({ ...box, rotation: 0 }));
    const everything = boxPath({ x: 0, y: 0, w: size, h: size });
    const thirds = [1 / 3, 2 / 3].map(
        (share) =>
            `M${frame.x + frame.w * share} ${frame.y}v${frame.h}M${frame.x} ${frame.y + frame.h * share}h${frame.w}`,
    );
    const loop = lasso && polygonPath(lasso);
    const kept = loop && !drawing ? loop : boxPath(frame);

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, common.untouchable]}>
            <Svg width={size} height={size}>
                <Path d={everything + kept} fillRule="evenodd" fill={palette.dim} />
                {!lasso && <Path d={thirds.join('')} stroke={palette.white} strokeOpacity={0.45} />}
                <Path d={boxPath(frame)} fill="none" stroke={palette.white} strokeWidth={1.5} />
                {lasso && (
                    <Path
                        d={loop}
                        fill="none"
                        stroke={palette.mint}
                        strokeWidth={3}
                        strokeLinejoin="round"
                    />
                )}
            </Svg>
        </View>
    );
}
