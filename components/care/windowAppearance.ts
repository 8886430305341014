import Baby from 'lucide-react-native/icons/baby';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';

export const WINDOW_APPEARANCE = {
  careNeed: { icon: Baby, tint: 'amber', editorPath: '/edit/care-need' },
  caregiverWindow: { icon: HeartHandshake, tint: 'success', editorPath: '/edit/caregiver' },
} as const;
