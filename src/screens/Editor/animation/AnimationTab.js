import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import Label from '../../../components/Label';
import { effectOf, newAnimation, paramOf, withParam } from '../../../sticker/effects/catalogue';
import Panel from '../Panel';
import useScene from '../useScene';
import EffectControl from './EffectControl';
import EffectGrid from './EffectGrid';

/** The design without its effect, as the same object until anything else changes. */
function useUnanimated(design) {
    const still = { ...design, animation: null };
    const [kept, keep] = useState(still);
    if (!isEqual(kept, still)) keep(still);
    return kept;
}

export default function AnimationTab({ design: { animation }, shown, change, width, playing }) {
    const { scene } = useScene(useUnanimated(shown));
    const hasBoth = Boolean(scene?.layers.text && scene.layers.photo);
    const defs = animation ? effectOf(animation.effectId).paramDefs : [];

    function choose(effectId) {
        if (effectId !== animation?.effectId)
            change({ animation: effectId && newAnimation(effectId) });
    }

    return (
        <Panel>
            <EffectGrid
                {...{ scene, width, playing }}
                value={animation?.effectId ?? null}
                onChange={choose}
            />
            {!animation && <Label kind="note">With no effect, this is a still sticker.</Label>}
            {defs
                .filter((def) => hasBoth || !def.needsBoth)
                .map((def) => (
                    <EffectControl
                        key={def.key}
                        def={def}
                        value={paramOf(animation, def.key)}
                        onChange={(value, gesture) =>
                            change({ animation: withParam(animation, def.key, value) }, gesture)
                        }
                    />
                ))}
        </Panel>
    );
}
