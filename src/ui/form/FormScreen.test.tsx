import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { getCurrentRoute, renderComponent } from '@test/render';
import { phoneSchema, requireText } from '@/lib/validation';
import { FormScreen, PhoneField, TextField, useZodForm } from '@/ui';

const schema = z.object({ name: requireText(), phone: phoneSchema });

function RenderCounter({ onRender }) {
  onRender();
  return null;
}

function ContactForm({ onSubmit = jest.fn(), onRender = jest.fn() }) {
  const form = useZodForm(schema, { name: '', phone: '' });
  return (
    <FormScreen title="Contact" form={form} onSubmit={onSubmit}>
      <RenderCounter onRender={onRender} />
      <TextField control={form.control} name="name" label="Name" />
      <PhoneField control={form.control} name="phone" label="Phone" />
    </FormScreen>
  );
}

test('typing does not render the screen again', async () => {
  const onRender = jest.fn();
  const { user } = renderComponent(<ContactForm onRender={onRender} />);
  onRender.mockClear();

  await user.type(screen.getByLabelText('Name'), 'Amina Otieno');

  expect(onRender).not.toHaveBeenCalled();
});

test('shows an error under each invalid field and submits nothing', async () => {
  const onSubmit = jest.fn();
  const { user } = renderComponent(<ContactForm onSubmit={onSubmit} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each(['0712345678', '712345678', '+254 712 345 678', '254712345678'])(
  'phone %s is shown in one spelling',
  async text => {
    const { user } = renderComponent(<ContactForm />);

    await user.type(screen.getByLabelText('Phone'), text);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0712 345 678');
  },
);

test('asks before leaving with typed text', async () => {
  const { user } = renderComponent(<ContactForm />);
  await user.type(screen.getByLabelText('Name'), 'A');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Component');
});
