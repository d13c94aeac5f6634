<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/foreground</item>
        <item name="colorPrimary">@color/background</item>
        <item name="android:colorBackground">@color/background</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <!-- Some phones darken apps by force, which would invert the barcode. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowDisablePreview">@bool/skip_launch_screen</item>
        <item name="android:windowLightStatusBar">@bool/light_page</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>
</resources>
