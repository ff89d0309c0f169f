export const trialErrors = {
  trial_disabled: "Η ενέργεια χρειάζεται λογαριασμό και δεν γίνεται στη δοκιμή.",
} as const;
