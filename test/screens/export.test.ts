import { screen } from '@testing-library/react-native';

import { readSpreadsheet } from '@/lib/import/readSpreadsheet';
import { services } from '@/test/support/app';
import { silenceNextWarning } from '@/test/support/failures';
import { TWO_TEAMS, launchWithGroup } from '@/test/support/groups';
import { pressControls, pressRepeatedly } from '@/test/support/interactions';

it('has nothing to export for an empty group', async () => {
  await launchWithGroup('export', { players: [] });

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

describe('group with teams', () => {
  beforeEach(() => launchWithGroup('export', { teams: TWO_TEAMS }));

  function readSharedHeaders() {
    const [, bytes] = services.sharing.shareSpreadsheet.mock.lastCall;
    return readSpreadsheet(bytes).rows[0];
  }

  it('shares a PDF of the teams, named after the group and the date', async () => {
    await pressControls('Share');

    expect(services.sharing.sharePdf).toHaveBeenCalledWith(
      'Year 7 PE 2027-01-09.pdf',
      expect.stringMatching(/Red.*Ada.*Ben.*Blue.*Cy.*Dee/s),
    );
  });

  it('prints the teams', async () => {
    await pressControls('Print');

    expect(services.sharing.printHtml).toHaveBeenCalledWith(expect.stringContaining('Year 7 PE'));
  });

  it.each([
    ['Excel (XLSX)', 'xlsx'],
    ['Excel 97–2003 (XLS)', 'xls'],
    ['CSV', 'csv'],
  ])('shares %s', async (formatLabel, format) => {
    await pressControls(formatLabel, 'Share');

    expect(services.sharing.shareSpreadsheet).toHaveBeenCalledWith(
      `Year 7 PE 2027-01-09.${format}`,
      expect.anything(),
      format,
    );
    expect(readSharedHeaders()).toContain('Name');
  });

  it('includes strength only on request', async () => {
    await pressControls('CSV', 'Share');
    expect(readSharedHeaders()).not.toContain('Strength');

    await pressControls('Include gender and strength', 'Share');
    expect(readSharedHeaders()).toContain('Strength');
  });

  it('shares the teams as text', async () => {
    await pressControls('Text', 'Share as text');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/Red.*Ada.*Blue.*Cy/s));
  });

  it('opens one share sheet after a double tap', async () => {
    await pressRepeatedly('Share', 2);

    expect(services.sharing.sharePdf).toHaveBeenCalledTimes(1);
  });

  it('reports a failed export', async () => {
    silenceNextWarning();
    services.sharing.sharePdf.mockRejectedValue(new Error('PDF rendering failed'));
    await pressControls('Share');

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  });
});
