import { alike } from './trade.ts'

export const shops = [
  ...alike(
    ['green', 'orange', 'yellow'],
    ['bold', 'classic'],
    [
      [
        'Groceries & Daily Needs',
        'basket shopping-cart',
        'kirana, kiryana, karyana, grocery, groceries, general store, provision, किराना, किराणा, जनरल स्टोर, মুদি, કરિયાણા, ਕਰਿਆਨਾ, ତେଜରାତି, மளிகை, కిరాణా, ದಿನಸಿ, ಕಿರಾಣಿ, പലചരക്ക്, کریانہ, جنرل اسٹور',
      ],
      [
        'Supermarket',
        'shopping-cart basket',
        'supermarket, super market, departmental, सुपरमार्केट, സൂപ്പർമാർക്കറ്റ്',
      ],
      [
        'Seeds & Fertilisers',
        'seedling tractor',
        'seed, fertiliser, fertilizer, krishi, agro, beej, कृषि, कृषी',
      ],
      ['Plants & Gardening', 'plant-2 leaf', 'nursery, plant, gardening, नर्सरी'],
      ['Farm Produce', 'tractor wheat', 'farm, tractor'],
    ],
  ),
  ...alike(
    ['maroon', 'gold', 'purple'],
    ['elegant', 'traditional'],
    [
      [
        'Jewellery',
        'diamond rings',
        'jeweller, jeweler, jewellery, jewelry, jewel, sunar, zevar, ज्वेलर्स, ज्वैलर्स, জুয়েলার্স, જ્વેલર્સ, ਜਿਊਲਰਜ਼, ଜୁଏଲର୍ସ, ஜுவல்லரி, ஜுவல்லர்ஸ், జ్యువెలర్స్, ಜ್ಯುವೆಲ್ಲರ್ಸ್, ജ്വല്ലറി, جیولرز',
      ],
      ['Sarees', 'flower hanger', 'saree, sari, silk, handloom, साड़ी, শাড়ি, સાડી, சில்க்ஸ், ಸಿಲ್ಕ್ಸ್'],
      ['Boutique', 'hanger needle-thread', 'boutique, butique, kurti, बुटीक, ਬੁਟੀਕ'],
      [
        'Fabrics & Textiles',
        'yarn needle-thread',
        'textile, fabric, cloth, kapda, kapde, vastralaya, वस्त्रालय, कपड़े, বস্ত্রালয়, ବସ୍ତ୍ରାଳୟ, டெக்ஸ்டைல்ஸ், టెక్స్\u200cటైల్స్, ടെക്സ്റ്റൈൽസ്',
      ],
      ['Perfumes & Attar', 'perfume sparkles', 'perfume, attar, ittar, fragrance, عطر'],
      ['Bangles & Accessories', 'rings sparkles', 'bangle, chudi, fancy store'],
      [
        'Puja Essentials',
        'om flame',
        'puja samagri, pooja samagri, pooja store, agarbatti, incense',
      ],
      ['Handicrafts', 'palette flower', 'handicraft, craft, pottery, handmade'],
      ['Candles', 'candle flame', 'candle'],
    ],
  ),
  ...alike(
    ['navy', 'red', 'black'],
    ['modern', 'bold'],
    [
      [
        'Clothing',
        'shirt hanger',
        'garment, clothing, clothes, fashion, readymade, apparel, menswear, mens wear, kids wear, गारमेंट्स, گارمنٹس',
      ],
      ['Footwear', 'shoe flip-flops', 'footwear, shoe, chappal, फुटवियर'],
      ['Bags & Luggage', 'luggage backpack', 'bag, luggage'],
      ['Watches', 'clock hourglass', 'watch, watches'],
      [
        'Mobiles & Accessories',
        'device-mobile headphones',
        'mobile, mobile repair, mobile repairing, telecom, मोबाइल, मोबाईल, মোবাইল, મોબાઇલ, மொபைல்ஸ், మొబైల్స్, ಮೊಬೈಲ್ಸ್, മൊബൈൽസ്, موبائل',
      ],
      ['Electronics', 'device-tv plug', 'electronic, appliance, इलेक्ट्रॉनिक्स'],
      ['Computers & Laptops', 'device-laptop cpu', 'computer, laptop, कंप्यूटर'],
      ['Sports Goods', 'cricket ball-football', 'sport'],
      ['Cycles', 'bike wheel', 'cycle, bicycle, साइकिल'],
      ['Musical Instruments', 'guitar-pick piano', 'musical'],
    ],
  ),
  ...alike(
    ['teal', 'orange', 'pink'],
    ['playful', 'modern'],
    [
      [
        'Books & Stationery',
        'book pencil',
        'stationery, stationary, stationer, book, bookshop, bookstore, pustak, स्टेशनरी, पुस्तक',
      ],
      ['Toys & Games', 'horse-toy puzzle', 'toy, khilona'],
      ['Gifts', 'gift balloon', 'gift, gifting, गिफ्ट'],
      ['Flowers & Bouquets', 'flower leaf', 'florist, flower, phool, फूल'],
      ['Pet Care', 'paw dog', 'pet, aquarium'],
      ['Baby Care', 'baby-carriage baby-bottle', 'baby care, baby product'],
    ],
  ),
  ...alike(
    ['brown', 'teal', 'cream'],
    ['classic', 'modern'],
    [
      ['Furniture', 'armchair sofa', 'furniture, फर्नीचर, फर्निचर'],
      ['Home Furnishings', 'bed lamp', 'furnishing, curtain, mattress, carpet'],
      ['Utensils & Kitchenware', 'cooker ladle', 'utensil, bartan, crockery, बर्तन'],
    ],
  ),
]
