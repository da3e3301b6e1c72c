import { render } from '@testing-library/react-native';
import { App } from '../../App';
import { setAppState } from './renderScreen';

beforeEach(() => setAppState('active'));

export const renderApp = () => render(<App />);
