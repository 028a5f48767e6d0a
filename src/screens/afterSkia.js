import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import graphics from '../api/graphics';
import Screen from '../components/Screen';
import common from '../styles/common';

/** A screen whose module can be evaluated only once Skia has loaded, which in a browser takes time. */
export default function afterSkia(requireScreen) {
    let loaded = null;

    return function SkiaScreen(props) {
        const [{ module, error }, setOutcome] = useState({ module: loaded });

        useEffect(() => {
            if (module) return;
            graphics
                .load()
                .then(() => setOutcome({ module: (loaded = requireScreen()) }))
                .catch((failure) => setOutcome({ error: failure }));
        }, [module]);

        if (error) throw error;
        if (module) return <module.default {...props} />;
        return (
            <Screen title="Opening">
                <ActivityIndicator aria-label="Opening" size={40} style={common.fill} />
            </Screen>
        );
    };
}
