import { createContext } from 'react';

/** The app's services, of which src/components uses only `DateTimePicker`. */
export const PickerServicesContext = createContext(null);
