import { createContext } from 'react';

/** Holds the app's services, of which the kit uses only the `DateTimePicker` component. */
export const PickerServicesContext = createContext(null);
