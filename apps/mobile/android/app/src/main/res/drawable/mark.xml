<!-- assets/mark.svg, inside an adaptive icon's safe zone. The eye is a hole, for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="200"
    android:viewportHeight="200">

    <group android:translateX="49" android:translateY="48">
        <path android:fillColor="#4f7bf2" android:pathData="M8,40 h66 a33,33 0 0 1 -66,0 z" />
        <path
            android:fillColor="#ee5747"
            android:fillType="evenOdd"
            android:pathData="M47,29 a16,16 0 1 0 32,0 a16,16 0 1 0 -32,0 z M64.2,26 a2.8,2.8 0 1 0 5.6,0 a2.8,2.8 0 1 0 -5.6,0 z" />
        <path android:fillColor="#f0c24b" android:pathData="M80,22 l16,7 l-16,7 z" />
        <path android:strokeColor="#f6efe1" android:strokeWidth="4" android:pathData="M41,73 v15 M18,89 h58" />
    </group>
</vector>
