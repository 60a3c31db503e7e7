import AppShell from './components/shell/app-shell';
import Routes from './routes';

export default function App() {
  return (
    <AppShell>
      <Routes />
    </AppShell>
  );
}
