import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectPack } from '../../store/selectors';
import PackView from './PackView';

/** Follows the pack: once it is deleted, here or in another browser tab, the screen closes. */
export default function PackDetailScreen({ navigation, route }) {
    const pack = useSelector((state) => selectPack(state, route.params.packId));
    const focused = useIsFocused();

    useEffect(() => {
        if (!pack && focused) navigation.popTo('Packs');
    }, [pack, focused, navigation]);

    return pack ? <PackView pack={pack} /> : null;
}
