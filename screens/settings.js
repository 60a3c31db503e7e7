import Page from '../components/basics/page';
import Row from '../components/basics/row';
import { ChoiceRow, SwitchRow } from '../components/basics/setting-rows';
import LockSettings from '../components/lock/lock-settings';
import { useLibrary, useLoaded, useSettings } from '../global/library';
import { useNotify } from '../global/notices';
import { useScreenshotAccess } from '../global/use-screenshot-access';
import { useAttempt } from '../global/use-task';
import { byteSize } from '../global/wording';
import { loadStorageUsed } from '../photos/browse';
import { rereadAll } from '../reading/queue';

const THEMES = [
  ['System', 'system'],
  ['Light', 'light'],
  ['Dark', 'dark'],
];

export default function Settings() {
  const library = useLibrary();
  const notify = useNotify();
  const attempt = useAttempt();
  const settings = useSettings();
  const screenshots = useScreenshotAccess();
  const bytes = useLoaded(loadStorageUsed, null, ['photos']);

  async function reread() {
    await rereadAll(library);
    notify('Reading all photos again. The old text stays searchable meanwhile.');
  }

  return (
    <Page>
      <ChoiceRow
        icon="theme-light-dark"
        title="Theme"
        options={THEMES}
        value={settings.theme}
        onChoose={(theme) => attempt(() => library.saveSettings({ theme }))}
      />
      <LockSettings />
      {screenshots.access !== 'unavailable' && (
        <SwitchRow
          icon="cellphone-screenshot"
          title="Recent screenshots"
          subtitle="Shown in the Library, for sharing. Needs full access to your photos."
          isOn={screenshots.access === 'granted'}
          onPress={screenshots.ask}
        />
      )}
      <Row icon="text-recognition" title="Re-read all text" onPress={() => attempt(reread)} />
      <Row
        icon="harddisk"
        title="Storage used"
        subtitle={bytes === undefined ? '…' : byteSize(bytes)}
      />
      <Row
        icon="shield-check-outline"
        title="All data stays on this device"
        subtitle="There is no account, server or backup. If you lose this device or clear the app’s data, its photos are lost too."
      />
    </Page>
  );
}
