import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import graphics from './src/api/graphics';
export default function App() {
    const [s, set] = useState('wait');
    useEffect(() => {
        graphics.load().then((k) => set('skia ' + k.Surface.Make(4, 4).width()));
    }, []);
    return <Text>{s}</Text>;
}
