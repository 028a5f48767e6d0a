import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import useFeedback from '../../components/feedback/useFeedback';
import Screen from '../../components/Screen';
import common from '../../styles/common';
import openPhoto from './openPhoto';
import Workbench from './Workbench';

export default function PhotoEditorScreen({ route }) {
    const { layer, justTaken = false } = route.params;
    const navigation = useNavigation();
    const { attempt } = useFeedback();
    const [photo, setPhoto] = useState(null);

    const open = useEffectEvent(async () => (await attempt(() => openPhoto(layer)))?.value);
    useEffect(() => {
        let wanted = true;
        const opening = open();
        opening.then((opened) => wanted && (opened ? setPhoto(opened) : navigation.goBack()));
        return () => {
            wanted = false;
            opening.then((opened) => opened?.dispose());
        };
    }, [navigation]);

    if (photo) return <Workbench photo={photo} original={layer} justTaken={justTaken} />;
    return (
        <Screen title="Photo">
            <View style={[common.fill, common.centered]}>
                <ActivityIndicator aria-label="Opening photo" size={32} />
            </View>
        </Screen>
    );
}
