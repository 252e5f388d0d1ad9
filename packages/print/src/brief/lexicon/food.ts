import { alike } from './trade.ts'

export const food = [
  ...alike(
    ['maroon', 'saffron', 'gold'],
    ['traditional', 'festive'],
    [
      [
        'Sweets & Namkeen',
        'candy bowl',
        'sweet, mithai, mishthan, misthan, mishtan, halwai, sweetmeat, मिठाई, मिष्ठान, मिष्ठान्न, स्वीट्स, स्वीट, মিষ্টি, মিষ্টান্ন, সুইটস, મીઠાઈ, સ્વીટ્સ, ਮਿਠਾਈ, ਸਵੀਟਸ, ମିଠା, ମିଷ୍ଟାନ୍ନ, ସ୍ୱିଟ୍ସ, இனிப்பகம், ஸ்வீட்ஸ், స్వీట్స్, ಸ್ವೀಟ್ಸ್, സ്വീറ്റ്സ്, مٹھائی, سویٹس',
      ],
      ['Namkeen & Snacks', 'bowl pepper', 'namkeen, farsan, snack, chips, नमकीन, ફરસાણ'],
      [
        'Restaurant',
        'tools-kitchen-2 chef-hat',
        'restaurant, resturant, restaurent, restro, bhojanalaya, bhojanalay, eatery, mess, रेस्टोरेंट, भोजनालय, রেস্টুরেন্ট, રેસ્ટોરન્ટ, உணவகம், రెస్టారెంట్, ಉಪಹಾರ, റെസ്റ്റോറന്റ്, ریسٹورنٹ',
      ],
      ['Dhaba', 'soup flame', 'dhaba, ढाबा, ਢਾਬਾ'],
      ['Biryani & Kebabs', 'bowl-spoon flame', 'biryani, biriyani, kebab, बिरयानी, بریانی'],
      ['Catering', 'chef-hat soup', 'caterer, catering, कैटरर्स, केटरर्स'],
      ['Spices & Masalas', 'pepper leaf', 'spice, masala, masale, मसाले'],
      ['Pickles & Papad', 'pepper lemon', 'pickle, achar, achaar, papad, अचार'],
      ['Dry Fruits', 'nut acorn', 'dry fruit, dryfruit, mewa'],
    ],
  ),
  ...alike(
    ['pink', 'brown', 'cream'],
    ['playful', 'elegant'],
    [
      [
        'Cakes & Bakes',
        'cake bread',
        'bakery, baker, bake, cake, cupcake, patisserie, बेकरी, বেকারি, બેકરી, ਬੇਕਰੀ, ବେକେରୀ, பேக்கரி, బేకరీ, ಬೇಕರಿ, ബേക്കറി, بیکری',
      ],
      ['Chocolates', 'chocolate gift', 'chocolate, chocolatier, confectionery'],
      ['Ice Cream', 'ice-cream ice-cream-2', 'ice cream, icecream, kulfi, आइसक्रीम'],
    ],
  ),
  ...alike(
    ['brown', 'green', 'cream'],
    ['modern', 'classic'],
    [
      ['Café', 'coffee mug', 'cafe, café, coffee, कैफे'],
      ['Tea & Snacks', 'teapot mug', 'tea, chai, chaiwala, चाय, चहा'],
      [
        'Home-style Meals',
        'bowl-spoon soup',
        'tiffin, dabba, kitchen, cloud kitchen, rasoi, food, टिफिन, रसोई',
      ],
      ['South Indian Food', 'leaf bowl', 'dosa, idli, udupi, darshini'],
    ],
  ),
  ...alike(
    ['red', 'yellow', 'orange'],
    ['bold', 'playful'],
    [
      ['Fast Food', 'burger pizza', 'fast food, burger, sandwich, food truck'],
      ['Pizza', 'pizza flame', 'pizza, pizzeria'],
      ['Chaat & Street Food', 'bowl pepper', 'chaat, pani puri, vada pav, pav bhaji, चाट'],
      ['Momos & Chinese', 'dumpling bowl-chopsticks', 'momo, chinese, noodle'],
      ['Juices & Shakes', 'lemon milkshake', 'juice, lassi, shake, जूस'],
      ['Fresh Meat', 'meat egg', 'meat, chicken, mutton, poultry, butcher'],
    ],
  ),
  ...alike(
    ['green', 'blue', 'yellow'],
    ['classic', 'bold'],
    [
      ['Milk & Dairy', 'milk cheese', 'dairy, milk, doodh, डेयरी, डेअरी, ડેરી, ਡੇਅਰੀ'],
      ['Fresh Fish', 'fish fish-hook', 'fish, seafood, machhi'],
      ['Fruits & Vegetables', 'apple carrot', 'fruit, vegetable, sabzi, sabji, सब्जी, फल'],
      ['Organic Produce', 'leaf plant', 'organic, honey'],
      ['Paan', 'leaf', 'paan, पान'],
      ['Drinking Water', 'droplet bottle', 'water supplier, mineral water, water can'],
      ['Flour Mill', 'wheat grain', 'flour mill, atta chakki, chakki, rice mill, चक्की'],
    ],
  ),
]
