export const accountsErrors = {
  sign_in_code_expired: "Ο κωδικός έληξε ή έχει ήδη χρησιμοποιηθεί. Ζητήστε νέο.",
  sign_in_code_incorrect: "Ο κωδικός δεν είναι σωστός. Προσπάθειες που απομένουν: {{remaining_attempts}}.",
  sign_in_locked:
    'Δόθηκαν πολλοί λανθασμένοι κωδικοί. Ζητήστε νέο κωδικό σε $t(auth.minutes, {"count": {{minutes}} }).',
  too_many_sign_in_codes: "Ζητήσατε πολλούς κωδικούς. Δοκιμάστε ξανά σε μία ώρα.",
} as const;
