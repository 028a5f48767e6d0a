import Ban from 'lucide-react-native/icons/ban';
import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import GradientTile from '../../../components/GradientTile';
import ScenePlayer from '../../../components/ScenePlayer';
import { newAnimation } from '../../../sticker/effects/catalogue';
import palette from '../../../styles/palette';

const TILE_FPS = 15;
// Tiles take turns to draw, rather than all at the same instant.
const STAGGER_MS = 17;

function EffectSample({ scene, effectId, size, playing, order }) {
    const still = useReducedMotion();
    const sample = useMemo(() => scene.withAnimation(newAnimation(effectId)), [scene, effectId]);
    useEffect(() => () => sample.dispose(), [sample]);
    return (
        <ScenePlayer
            scene={sample}
            size={size}
            playing={playing && !still}
            fps={TILE_FPS}
            minor
            leadMs={order * STAGGER_MS}
        />
    );
}

/** Plays `scene` with its own effect. It is given no scene while it is out of sight. */
export default function EffectTile({ effect, scene, size, playing, order, ...tile }) {
    return (
        <GradientTile label={effect.name} size={size} {...tile}>
            {effect.id === null && <Ban size={28} color={palette.ink} aria-hidden />}
            {effect.id !== null && scene && (
                <EffectSample effectId={effect.id} size={size - 6} {...{ scene, playing, order }} />
            )}
        </GradientTile>
    );
}
