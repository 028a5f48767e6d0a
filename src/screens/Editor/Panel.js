import { ScrollView } from 'react-native';
import common from '../../styles/common';

export default function Panel({ children }) {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            style={common.fill}
            contentContainerStyle={[common.panel, { gap: 10, paddingTop: 12 }]}
        >
            {children}
        </ScrollView>
    );
}
