export const comparison = {
  title: 'दुकानों की तुलना',
  sort: 'क्रम',
  sorts: { nearest: 'सबसे पास', cheapest: 'सबसे सस्ती', fastest: 'सबसे तेज़' },
  delivery: 'कुल कीमत में',
  deliveries: { courier: 'कूरियर के साथ', collect: 'दुकान से पिकअप' },
  includes: {
    courier: '{{fee, shortRupees}} कूरियर समेत',
    collect: 'पिकअप आप करेंगे',
    transport: 'ट्रांसपोर्ट अलग से',
  },
  present: 'आपकी पसंद',
  instead: '{{name}}: {{offered}}',
  lacking: '{{name}}: आपकी पसंद से अलग',
  more: 'और दुकानें दिखाएँ',
  noLocation: {
    title: 'आप कहाँ हैं?',
    text: 'दुकानों की तुलना दूरी के हिसाब से होती है।',
    choose: 'लोकेशन चुनें',
  },
  none: { title: 'आसपास कोई दुकान यह नहीं छापती', text: 'दूसरी लोकेशन चुनकर देखें।' },
}
