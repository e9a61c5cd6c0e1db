<resources>
    <!-- From Android 12, the launch screen is the app's icon on the window's background. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/backdrop</item>
        <item name="colorAccent">@color/accent</item>
        <!-- The app draws its own fields, and AppCompat's underline can crash React Native's. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>
</resources>
