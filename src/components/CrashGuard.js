import { Component } from 'react';
import Message from './Message';
import PillButton from './PillButton';

/** Shows an unexpected error with a way back. `onLeave` gives up the work that may have caused it. */
export default class CrashGuard extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    retry = () => this.setState({ error: null });

    leave = async () => {
        await this.props.onLeave();
        this.retry();
    };

    render() {
        const { error } = this.state;
        if (!error) return this.props.children;
        return (
            <Message title="Something went wrong" text={`Your packs are safe. ${error.message}`}>
                <PillButton label="Try again" onPress={this.retry} />
                <PillButton
                    label="Discard the draft and go to Packs"
                    tone="soft"
                    onPress={this.leave}
                />
            </Message>
        );
    }
}
