import FileDown from 'lucide-react-native/icons/file-down';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import BarButton from '../../components/BarButton';
import Message from '../../components/Message';
import PackCard from '../../components/PackCard';
import PackSheet from '../../components/PackSheet';
import PillButton from '../../components/PillButton';
import Screen from '../../components/Screen';
import Tappable from '../../components/Tappable';
import { createPack } from '../../store/actions/packs';
import { selectPacks, selectPreferences, selectSuggestedPackName } from '../../store/selectors';
import common from '../../styles/common';
import palette from '../../styles/palette';
import useImport from './useImport';

export default function PacksScreen({ navigation }) {
    const dispatch = useDispatch();
    const packs = useSelector(selectPacks);
    const suggestedName = useSelector(selectSuggestedPackName);
    const { author } = useSelector(selectPreferences);
    const importFile = useImport();
    const [naming, setNaming] = useState(false);

    const open = (packId) => packId && navigation.navigate('PackDetail', { packId });
    const importAndOpen = async () => open(await importFile());

    async function create(names) {
        const packId = await dispatch(createPack(names));
        setNaming(false);
        open(packId);
    }

    const actions = (
        <>
            {packs.length > 0 && (
                <BarButton label="Import" icon={FileDown} onPress={importAndOpen} />
            )}
            <BarButton label="About" icon={Info} onPress={() => navigation.navigate('About')} />
        </>
    );

    return (
        <Screen isHome title="Packs" actions={actions} ground={palette.offWhite}>
            {packs.length === 0 ? (
                <Message
                    title="Create your first pack"
                    text="Turn a phrase or a face into animated stickers for WhatsApp."
                >
                    <PillButton label="New pack" icon={Plus} onPress={() => setNaming(true)} />
                    <PillButton
                        label="Import"
                        icon={FileDown}
                        tone="soft"
                        onPress={importAndOpen}
                    />
                </Message>
            ) : (
                <>
                    <FlatList
                        data={packs}
                        renderItem={({ item }) => (
                            <PackCard pack={item} onPress={() => open(item.id)} />
                        )}
                        contentContainerStyle={look.list}
                    />
                    <Tappable
                        aria-label="New pack"
                        onPress={() => setNaming(true)}
                        style={look.add}
                    >
                        <Plus size={36} color={palette.white} aria-hidden />
                    </Tappable>
                </>
            )}
            {naming && (
                <PackSheet
                    title="New pack"
                    name={suggestedName}
                    author={author}
                    onSave={create}
                    onDismiss={() => setNaming(false)}
                />
            )}
        </Screen>
    );
}

const look = StyleSheet.create({
    list: { gap: 10, padding: 12, paddingBottom: 110 },
    add: {
        ...common.centered,
        position: 'absolute',
        right: 22,
        bottom: 24,
        width: 68,
        height: 68,
        borderRadius: 34,
        backgroundColor: palette.crimson,
        boxShadow: '3px 4px 8px rgba(52, 46, 55, 0.3)',
    },
});
