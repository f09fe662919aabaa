import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildCompleteSheet,
  buildDefect,
  buildPhoto,
  buildSheet,
  buildSignature,
} from '../../../test/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderEditor,
} from '../../../test/renderApp';
import { createTestServices } from '../../../test/services/createTestServices';
import { TEST_JPEG } from '../../../test/services/testImages';

describe('Identity', () => {
  it('names a missing site at the field', async () => {
    await renderEditor(buildSheet({ site: '' }), 'Identity');
    expect(await screen.findByText('Enter the site')).toBeOnTheScreen();
  });

  it('refuses over-long text and keeps the previous value', async () => {
    await renderEditor(buildSheet(), 'Identity');
    await fillField('Site', 'x'.repeat(501));
    expect(screen.getByText(/The limit is 500 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Plant B');
  });

  it('flags a test date in the future', async () => {
    await renderEditor(buildSheet({ testDate: '2999-01-01' }), 'Identity');
    expect(await screen.findByText('This date is in the future')).toBeOnTheScreen();
  });

  it('flags calibration that had expired on the test date', async () => {
    const instrument = { id: '1', model: 'MFT', serialNo: '', calibrationDueDate: '2027-01-07' };
    await renderEditor(buildSheet({ instruments: [instrument] }), 'Identity');
    expect(await screen.findByText(/^Calibration expired 7 Jan 2027/)).toBeOnTheScreen();
  });
});

describe('Safety', () => {
  it('counts a confirmed step in the header', async () => {
    await renderEditor(buildSheet(), 'Safety');
    await pressControl('switch', 'Locks/tags applied');
    expect(await screen.findByText('Safety 1/3 · QA 0/7')).toBeOnTheScreen();
  });

  it('restores the original time with Undo', async () => {
    await renderEditor(buildSheet({ locksAppliedAt: '2026-12-01T07:05:00.000+10:00' }), 'Safety');
    await pressControl('switch', 'Locks/tags applied');
    await pressButton('Undo');
    expect(await screen.findByText('1 Dec 2026 07:05')).toBeOnTheScreen();
  });
});

describe('Defects', () => {
  it('rectifies a defect from its card', async () => {
    await renderEditor(buildSheet({ defects: [buildDefect()] }), 'Defects');
    await pressButton('Mark rectified');
    expect(await screen.findByText('0 open · 1 rectified')).toBeOnTheScreen();
  });

  it('tells the user when a critical defect clears Accept', async () => {
    await renderEditor(buildCompleteSheet(), 'Defects');
    await pressButton('Add defect');
    await pressControl('radio', 'Critical');
    expect(
      await screen.findByText('Accept was cleared: 1 critical defect is open.'),
    ).toBeOnTheScreen();
  });
});

describe('Labels', () => {
  it('warns that editing a signed sheet removes its signatures', async () => {
    const sheet = buildCompleteSheet({ status: 'ready', signatures: [buildSignature()] });
    await renderEditor(sheet, 'Labels');
    await pressControl('radio', 'Missing');
    expect(await screen.findByText(/Its signatures will be removed/)).toBeOnTheScreen();
  });
});

describe('Photos', () => {
  it('refuses a photo below 50 MB of free storage', async () => {
    const services = await renderEditor(buildSheet(), 'Photos');
    jest.spyOn(services.fileSystem, 'getFreeByteCount').mockResolvedValue(49_000_000);
    await pressButton('Add photo');
    expect(await screen.findByText('Storage almost full')).toBeOnTheScreen();
  });

  it('opens system settings when the library is denied', async () => {
    const services = await renderEditor(buildSheet(), 'Photos');
    services.photoPicker.pickFromLibrary.mockResolvedValue({ outcome: 'denied' });
    await pressButton('Choose from library');
    await pressButton('Open settings');
    await waitFor(() => expect(services.systemSettings.openAppSettings).toHaveBeenCalled());
  });

  it('adds the readable photos of a pick that includes an unreadable one', async () => {
    const services = await renderEditor(buildSheet(), 'Photos');
    const uris = ['file:///unreadable', services.fileSystem.createTemporaryFile(TEST_JPEG)];
    services.photoPicker.pickFromLibrary.mockResolvedValue({ outcome: 'picked', uris });
    await pressButton('Choose from library');
    await pressButton('OK');
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('shows a placeholder for a missing file', async () => {
    await renderEditor(buildSheet({ photos: [buildPhoto()] }), 'Photos');
    expect(await screen.findByText('Photo file missing')).toBeOnTheScreen();
  });

  describe('after Android killed the app behind the camera', () => {
    const sheet = buildSheet();
    const settings = { pendingPhoto: { sheetId: sheet.id, defectId: null } };

    it('adds the photo to its sheet', async () => {
      const services = createTestServices();
      const uri = services.fileSystem.createTemporaryFile(TEST_JPEG);
      services.photoPicker.getPendingUris.mockResolvedValue([uri]);
      await renderApp({ services, sheets: [sheet], settings });
      expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
    });

    it('asks for a retake if the photo was lost', async () => {
      await renderApp({ sheets: [sheet], settings });
      expect(await screen.findByText('Please take that photo again')).toBeOnTheScreen();
    });
  });
});

describe('Estimate', () => {
  const parts = [{ id: 'part', description: 'Gland', qty: 2, unitCost: 12.5 }];

  it('names the cause of a fractional quantity', async () => {
    await renderEditor(buildSheet({ parts }), 'Estimate');
    await fillField('Quantity', '1.5');
    expect(await screen.findByText('Enter a whole number (still saved as 2)')).toBeOnTheScreen();
  });

  it('does not keep a value that was typed on the way to invalid text', async () => {
    await renderEditor(buildSheet({ parts }), 'Estimate');
    await fillField('Labour hours', '1');
    await userEvent.type(screen.getByLabelText('Labour rate'), '1,200');
    expect(await screen.findByLabelText('Labour $0.00')).toBeOnTheScreen();
  });
});

describe('QA', () => {
  it('jumps from a blocker to the tab that fixes it', async () => {
    await renderEditor(buildCompleteSheet({ testerProved: false }), 'QA');
    await pressButton('Confirm tester proved before/after');
    expect(await screen.findByRole('tab', { name: 'Safety', selected: true })).toBeOnTheScreen();
  });

  it('lists a field that holds invalid text as a blocker', async () => {
    await renderEditor(buildCompleteSheet(), 'Identity');
    await fillField('Voltage', '1,000');
    await openTab('QA');
    expect(await screen.findByRole('button', { name: 'Correct “Voltage”' })).toBeOnTheScreen();
  });

  it('marks a complete sheet ready', async () => {
    await renderEditor(buildCompleteSheet(), 'QA');
    await pressButton('Mark ready');
    expect(await screen.findByText('Ready · Plant B')).toBeOnTheScreen();
  });

  it('refuses a signature with no strokes', async () => {
    await renderEditor(buildCompleteSheet({ status: 'ready', technician: 'Sam' }), 'QA');
    await pressButton('Technician');
    await pressButton('Sign');
    expect(await screen.findByText('Draw the signature in the box')).toBeOnTheScreen();
  });
});
