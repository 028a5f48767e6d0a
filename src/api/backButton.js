import { BackHandler } from 'react-native';

const backButton = {
    /** The latest claim hears Back. Returns the function that gives the claim up. */
    claim: (onBack) => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    },
};

export default backButton;
